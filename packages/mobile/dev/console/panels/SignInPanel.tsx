import { extractSignInCode } from '../../../../server/dev/devClient.ts';
import { ActionButton, Panel } from '../controls.tsx';
import type { PanelProps } from '../serverSnapshot.ts';

export function SignInPanel({ snapshot }: PanelProps) {
  const codeEntry = snapshot.outbox.find(
    entry => entry.channel !== 'push' && extractSignInCode(entry.text)
  );
  const code = extractSignInCode(codeEntry?.text ?? '');

  return (
    <Panel title="Take a ride">
      <ol>
        <li>Sign in with any email address. Its code appears here.</li>
        <li>Search for a place, such as “museum” or “hotel”.</li>
        <li>
          Add a test card and confirm. A simulated driver does the rest in about
          a minute.
        </li>
      </ol>
      {code && (
        <div>
          <p className="muted">Latest code, for {codeEntry?.to}</p>
          <div className="row">
            <output className="code" aria-label="Latest code">
              {code}
            </output>
            <ActionButton
              label="Copy"
              onPress={() => navigator.clipboard.writeText(code)}
            />
          </div>
        </div>
      )}
      <h2>Test logins (click to copy)</h2>
      {snapshot.testLogins.map(({ contact, description }) => (
        <div className="row" key={contact}>
          <ActionButton
            label={contact}
            onPress={() => navigator.clipboard.writeText(contact)}
          />
          <span className="muted">{description}</span>
        </div>
      ))}
    </Panel>
  );
}
