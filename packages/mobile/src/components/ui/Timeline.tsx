// A vertical list of places or events, joined by a line.
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useTextColumnStyle } from '../../theme/useTextColumnStyle.ts';
import { AppText } from './AppText.tsx';
import { WaypointMarker, type WaypointKind } from './WaypointMarker.tsx';

export interface TimelineEntry {
  marker: WaypointKind;
  stopNumber?: number;
  title: string;
  detail?: string;
  value?: string;
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }) {
  const styles = useStyles();
  const descriptionStyle = useTextColumnStyle(120);
  return (
    <View role="list">
      {entries.map((entry, index) => {
        const hasNext = index < entries.length - 1;
        return (
          <View key={index} role="listitem" style={styles.entry}>
            <View style={styles.track}>
              <WaypointMarker
                kind={entry.marker}
                stopNumber={entry.stopNumber}
              />
              {hasNext && <View style={styles.line} />}
            </View>
            <View style={[styles.content, hasNext && styles.spaced]}>
              <View style={descriptionStyle}>
                <AppText variant="label">{entry.title}</AppText>
                {entry.detail !== undefined && (
                  <AppText variant="detail" color="muted">
                    {entry.detail}
                  </AppText>
                )}
              </View>
              {entry.value !== undefined && (
                <AppText variant="detail" color="muted" isTabular>
                  {entry.value}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  entry: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center', gap: 3, paddingTop: 1, paddingBottom: 2 },
  line: {
    flex: 1,
    width: 2,
    borderRadius: radii.round,
    backgroundColor: colors.rule,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  spaced: { paddingBottom: space.lg },
}));
