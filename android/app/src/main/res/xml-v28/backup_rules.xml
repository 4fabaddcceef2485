<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. With an include, nothing else is taken, and this one holds only from phone to phone. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
