<!-- Up to Android 11. Only the snapshot is backed up, so device-only data stays on the device. -->
<full-backup-content>
  <include domain="file" path="device-backup.json"/>
</full-backup-content>
