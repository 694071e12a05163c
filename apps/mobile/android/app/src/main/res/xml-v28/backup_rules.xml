<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the same rules as data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="file" path="mmkv" requireFlags="clientSideEncryption" />
  <include domain="file" path="mmkv" requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="photos" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
