import { endpoints } from '@evenfare/shared/contract/endpoints';
import { ActionButton, Panel, Toggle } from '../controls.tsx';
import { callDev, type PanelProps } from '../serverSnapshot.ts';

async function resetAllData(): Promise<void> {
  if (confirm('Delete every rider and ride in the development database?')) {
    await callDev('POST', '/dev/reset', {});
    localStorage.clear();
    location.reload();
  }
}

export function OperationsPanel({
  snapshot: { callOps, rider, areas, vehicleClasses },
}: PanelProps) {
  return (
    <Panel title="Operations">
      {rider && (
        <Toggle
          label={`Block ${rider.authSubject}`}
          isOn={rider.status === 'blocked'}
          onChange={isOn =>
            callOps(endpoints.updateOpsUser, {
              params: { id: rider.id },
              body: { status: isOn ? 'blocked' : 'active' },
            })
          }
        />
      )}
      {areas.map(({ id, name, active }) => (
        <Toggle
          key={id}
          label={`Close ${name}`}
          isOn={!active}
          onChange={isOn =>
            callOps(endpoints.updateOpsArea, {
              params: { id },
              body: { active: !isOn },
            })
          }
        />
      ))}
      {vehicleClasses.map(({ id, ...fields }) => (
        <Toggle
          key={id}
          label={`Retire ${fields.displayName}`}
          isOn={!fields.active}
          onChange={isOn =>
            callOps(endpoints.saveVehicleClass, {
              params: { id },
              body: { ...fields, active: !isOn },
            })
          }
        />
      ))}
      <ActionButton label="Reset everything" onPress={resetAllData} />
    </Panel>
  );
}
