// The countdown, arrival time and status, beside the track.
import type {
  ArrivalText,
  StillCarExplanation,
} from '@evenfare/shared/tracking/tripStatusText';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useTextColumnStyle } from '../../theme/useTextColumnStyle.ts';
import { AppText } from '../ui/AppText.tsx';
import { ArrivalTrack } from './ArrivalTrack.tsx';

/** With less room at the default text size, the track wraps below the text. */
const MIN_TRACK_WIDTH = 130;
const MAX_COUNTDOWN_SCALE = 1.4;

interface ArrivalPanelProps {
  arrival: ArrivalText;
  explanation: StillCarExplanation | null;
  waypointLabels: string[];
  progress: number;
  /** A line under the status, such as the free waiting time. */
  detail: string | null;
}

export function ArrivalPanel({
  arrival,
  explanation,
  waypointLabels,
  progress,
  detail,
}: ArrivalPanelProps) {
  const styles = useStyles();
  const trackStyle = useTextColumnStyle(MIN_TRACK_WIDTH);
  return (
    <View testID="arrival-panel" style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <AppText
            variant="figure"
            maxFontSizeMultiplier={MAX_COUNTDOWN_SCALE}
            color={explanation?.isStale ? 'muted' : 'ink'}
            isTabular
          >
            {arrival.countdown}
          </AppText>
          <AppText variant="detail" color="muted" isTabular>
            {arrival.clockTime && `${arrival.clockTime} · `}
            <AppText variant="control" color={arrival.tone}>
              {arrival.statusLabel}
            </AppText>
          </AppText>
          {detail !== null && (
            <AppText variant="detail" color="muted" isTabular>
              {detail}
            </AppText>
          )}
        </View>
        <View style={[styles.track, trackStyle]}>
          <ArrivalTrack labels={waypointLabels} progress={progress} />
        </View>
      </View>
      {explanation && (
        <AppText
          variant="detail"
          color={explanation.isStale ? 'caution' : 'muted'}
        >
          {explanation.text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  panel: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  summary: { minWidth: '48%', maxWidth: '100%' },
  // The track runs in from the screen's edge.
  track: { marginRight: -space.gutter },
}));
