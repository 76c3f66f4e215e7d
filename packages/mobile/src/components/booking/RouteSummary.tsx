// The read-only rows of the route box. Pressing them edits the route.
import type { Trip } from '@evenfare/shared/contract/places';
import {
  formatWaypointRole,
  listTripPins,
} from '@evenfare/shared/rules/waypointRoles';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useCompactLayout } from '../../theme/useCompactLayout.ts';
import { AppText } from '../ui/AppText.tsx';
import { Touchable } from '../ui/Touchable.tsx';
import { WaypointMarker } from '../ui/WaypointMarker.tsx';

const ROW_KINDS = ['pickup', 'stop', 'destination'] as const;

interface RouteSummaryProps {
  trip: Trip;
  /** The estimated drop-off, such as "5:32 PM". */
  arrivalTime: string | null;
  onPress: () => void;
}

export function RouteSummary({
  trip,
  arrivalTime,
  onPress,
}: RouteSummaryProps) {
  const styles = useStyles();
  const { isShort } = useCompactLayout();
  const pins = listTripPins(trip);
  // The stops share a row, which leaves more of the map in view.
  const rows = ROW_KINDS.map(rowKind =>
    pins.filter(({ kind }) => kind === rowKind)
  ).filter(rowPins => rowPins.length > 0);

  return (
    <Touchable
      accessibilityHint="Edits the route"
      onPress={() => onPress()}
      style={[styles.summary, isShort && styles.compactSummary]}
    >
      {rows.map((rowPins, rowIndex) => (
        <View
          key={rowIndex}
          style={[
            styles.row,
            rowIndex > 0 && styles.ruled,
            isShort && styles.compactRow,
          ]}
        >
          {rowPins.map(pin => (
            <Fragment key={formatWaypointRole(pin)}>
              <WaypointMarker {...pin} />
              <AppText
                variant="control"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {pin.label}
              </AppText>
            </Fragment>
          ))}
          {rowIndex === rows.length - 1 && arrivalTime !== null && (
            <AppText
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={1.2}
              isTabular
            >
              {`~${arrivalTime}`}
            </AppText>
          )}
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  summary: { paddingVertical: space.xs, paddingRight: space.md },
  row: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
  },
  compactSummary: { paddingVertical: 0 },
  compactRow: { minHeight: 23, borderTopWidth: 0 },
  label: { flex: 1 },
}));
