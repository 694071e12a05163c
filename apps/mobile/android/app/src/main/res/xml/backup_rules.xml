<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8 have no end-to-end encrypted backup, so nothing is copied. -->
<full-backup-content>
  <exclude domain="root" path="." />
  <exclude domain="file" path="." />
  <exclude domain="database" path="." />
  <exclude domain="sharedpref" path="." />
</full-backup-content>
