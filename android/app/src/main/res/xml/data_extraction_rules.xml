<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Keychain items are left out, since their keys cannot leave the phone.
  Automatic backups are left out of the cloud backup, which stops above 25 MB.
-->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="hashpenny.sqlite" />
        <include domain="file" path="hashpenny.sqlite-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="hashpenny.sqlite" />
        <include domain="file" path="hashpenny.sqlite-wal" />
        <include domain="file" path="automatic-backups" />
    </device-transfer>
</data-extraction-rules>
