<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only included paths are copied, so the token and deviceId never are. -->
<data-extraction-rules>
  <!-- Photos would exceed the 25 MB quota, which cancels the whole backup. -->
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="mmkv" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
