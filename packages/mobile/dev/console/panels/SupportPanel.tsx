import { endpoints } from '@evenfare/shared/contract/endpoints';
import { ActionButton, Panel, TextAction, Toggle } from '../controls.tsx';
import { updateControls, type PanelProps } from '../serverSnapshot.ts';

export function SupportPanel({
  snapshot: { callOps, tickets, controls },
}: PanelProps) {
  return (
    <Panel title="Support agent">
      <Toggle
        label="Acknowledge new tickets"
        isOn={controls.isAgentReplying}
        onChange={isAgentReplying => updateControls({ isAgentReplying })}
      />
      {tickets.map(({ id, kind, rider, lastMessageBody, description }) => (
        <article key={id}>
          <strong>
            {rider.name} · {kind}
          </strong>
          <p>{lastMessageBody ?? description}</p>
          <TextAction
            label="Answer as an agent"
            buttonLabel="Reply"
            onSubmit={body =>
              callOps(endpoints.sendOpsMessage, {
                params: { id },
                body: { id: crypto.randomUUID(), body },
              })
            }
          />
          <ActionButton
            label="Close ticket"
            onPress={() =>
              callOps(endpoints.updateOpsTicket, {
                params: { id },
                body: { status: 'closed' },
              })
            }
          />
        </article>
      ))}
    </Panel>
  );
}
