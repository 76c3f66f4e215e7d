import { Panel } from '../controls.tsx';
import type { PanelProps } from '../serverSnapshot.ts';

const VISIBLE_ENTRY_COUNT = 8;

export function OutboxPanel({ snapshot: { outbox } }: PanelProps) {
  return (
    <Panel title="Outbox">
      {outbox.length === 0 && (
        <p className="muted">Mail, SMS and push messages appear here.</p>
      )}
      {outbox
        .slice(0, VISIBLE_ENTRY_COUNT)
        .map(({ channel, to, text }, index) => (
          <article key={index}>
            <p>
              <span className="muted">{channel === 'push' ? 'Push' : to}:</span>{' '}
              {text}
            </p>
          </article>
        ))}
    </Panel>
  );
}
