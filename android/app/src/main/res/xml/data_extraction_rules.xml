<!-- From Android 12. Only the snapshot is backed up, so device-only data stays on the device. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="device-backup.json"/>
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="device-backup.json"/>
  </device-transfer>
</data-extraction-rules>
