// The root of a signed-in stack.
import { LoadingState } from '../components/ui/LoadingState.tsx';

export function HomeRoute() {
  return <LoadingState />;
}
