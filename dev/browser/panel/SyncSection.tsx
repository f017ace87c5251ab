import { useState, type ReactElement } from 'react';
import {
  DRIVE_STATES,
  DRIVE_TEST_CREDENTIAL,
  getDrivePassword,
} from '../../platform/sync/snapshotStores';
import {
  CheckboxField,
  SelectField,
  useSetting,
  type PanelSectionProps,
} from './fields';

async function fetchLatestMail(): Promise<string> {
  const response = await fetch('/api/dev/mail');
  if (!response.ok) return `The server returned status ${response.status}`;
  const mail = ((await response.json()) as { to: string; text: string }[]).at(
    -1,
  );
  return mail ? `To: ${mail.to}\n\n${mail.text}` : 'No mail yet';
}

export function SyncSection({ controls }: PanelSectionProps): ReactElement {
  const { url, username } = DRIVE_TEST_CREDENTIAL;
  const password = getDrivePassword(useSetting(controls.driveState));
  const [mailText, setMailText] = useState<string>();
  return (
    // The app learns of a change when it next opens.
    <fieldset
      onChange={() => controls.isForeground.set(controls.isForeground.get())}
    >
      <legend>Sync</legend>
      <button
        onClick={() => void fetchLatestMail().catch(String).then(setMailText)}
      >
        Show latest mail
      </button>
      {mailText && (
        <pre dir="auto" style={{ overflowWrap: 'anywhere' }}>
          {mailText}
        </pre>
      )}
      <SelectField
        label="Drive access"
        setting={controls.driveState}
        options={DRIVE_STATES}
      />
      <pre>{`Address: ${url}\nUser name: ${username}\nPassword: ${password}`}</pre>
      {controls.os === 'ios' ? (
        <CheckboxField
          label="iCloud account"
          setting={controls.hasCloudAccount}
        />
      ) : (
        <CheckboxField
          label="Keystore locked"
          setting={controls.isKeystoreLocked}
        />
      )}
    </fieldset>
  );
}
