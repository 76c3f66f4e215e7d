// Mounts the development console beside the app's frame.
import { COLORS_BY_SCHEME, type Colors } from '@evenfare/shared/design/colors';
import { createRoot } from 'react-dom/client';
import { pollServer } from './consoleStore.ts';
import { DevConsole } from './DevConsole.tsx';

const { light, dark } = COLORS_BY_SCHEME;
for (const name of Object.keys(light) as (keyof Colors)[]) {
  document.documentElement.style.setProperty(
    `--${name}`,
    `light-dark(${light[name]}, ${dark[name]})`
  );
}

createRoot(document.getElementById('console') as HTMLElement).render(
  <DevConsole />
);
void pollServer();
