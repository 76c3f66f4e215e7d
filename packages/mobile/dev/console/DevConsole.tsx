// Lets a developer bring about any situation by hand. It is not part of the app.
import { useConsoleStore } from './consoleStore.ts';
import { ClockPanel } from './panels/ClockPanel.tsx';
import { DevicePanel } from './panels/DevicePanel.tsx';
import { DriversPanel } from './panels/DriversPanel.tsx';
import { OperationsPanel } from './panels/OperationsPanel.tsx';
import { OutboxPanel } from './panels/OutboxPanel.tsx';
import { RidesPanel } from './panels/RidesPanel.tsx';
import { SignInPanel } from './panels/SignInPanel.tsx';
import { SupportPanel } from './panels/SupportPanel.tsx';

export function DevConsole() {
  const { snapshot, isServerReachable, actionError } = useConsoleStore();
  const errorMessage = isServerReachable
    ? actionError
    : 'The development server is not responding.';

  return (
    <>
      <h1>Development console</h1>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {snapshot && (
        <div className="panels">
          <div>
            <SignInPanel snapshot={snapshot} />
            <OperationsPanel snapshot={snapshot} />
            <DevicePanel />
          </div>
          <div>
            <DriversPanel snapshot={snapshot} />
            <ClockPanel snapshot={snapshot} />
            <RidesPanel snapshot={snapshot} />
            <SupportPanel snapshot={snapshot} />
            <OutboxPanel snapshot={snapshot} />
          </div>
        </div>
      )}
    </>
  );
}
