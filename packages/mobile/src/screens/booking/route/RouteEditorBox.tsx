// The floating route box with one search field for each waypoint.
import {
  formatWaypointRole,
  getWaypointRole,
} from '@evenfare/shared/rules/waypointRoles';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { RouteBox } from '../../../components/booking/RouteBox.tsx';
import { WaypointField } from '../../../components/booking/WaypointField.tsx';
import { IconButton } from '../../../components/ui/IconButton.tsx';
import { canAddStop } from '../../../helpers/waypoints.ts';
import type { RouteEditor } from '../../../hooks/booking/useRouteEditor.ts';

interface RouteEditorBoxProps {
  editor: RouteEditor;
  onBack: () => void;
}

export function RouteEditorBox({ editor, onBack }: RouteEditorBoxProps) {
  const { waypoints, activeIndex, searchText, lockedCount } = editor;
  return (
    <RouteBox onBack={onBack}>
      {waypoints.map((place, index) => {
        const role = getWaypointRole(waypoints, index);
        const isLocked = index < lockedCount;
        return (
          <WaypointField
            key={formatWaypointRole(role)}
            role={role}
            place={place}
            searchText={index === activeIndex ? searchText : null}
            isLocked={isLocked}
            onActivate={() => editor.activateField(index)}
            onSearchTextChange={editor.changeSearchText}
          >
            {role.kind === 'stop' && !isLocked && (
              <>
                {place && (
                  <IconButton
                    icon={ArrowUpDown}
                    label={`Move stop ${role.stopNumber} later`}
                    color="muted"
                    onPress={() => editor.moveStop(index)}
                  />
                )}
                <IconButton
                  icon={X}
                  label={`Remove stop ${role.stopNumber}`}
                  color="muted"
                  onPress={() => editor.removeStop(index)}
                />
              </>
            )}
            {role.kind === 'destination' && (
              <IconButton
                icon={Plus}
                label="Add stop"
                color={canAddStop(waypoints) ? 'accent' : 'muted'}
                isDisabled={!canAddStop(waypoints)}
                onPress={editor.insertStop}
              />
            )}
          </WaypointField>
        );
      })}
    </RouteBox>
  );
}
