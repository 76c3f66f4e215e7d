<?xml version="1.0" encoding="utf-8"?>
<!-- Keeps the session token on this device. From Android 12, allowBackup="false"
     no longer prevents a device-to-device transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
