// A car on a route line that enters from one edge, in front of a skyline.
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { VehicleArt } from '../art/VehicleArt.tsx';

const HEIGHT = 150;
const SKYLINE_PATH =
  'M0 144V96h26V70h34v40h14V44l30-12v70h18V80h30v64zM168 144V58h12V40h20V14h3v26h11v50h16V62h38v82zM284 144V84h24V30l34 14v56h14V66h30v38h18V88h26v56z';

export function WelcomeArt() {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.art}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 430 ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Path d={SKYLINE_PATH} fill={colors.inset} />
        <Path d="M0 144h430" stroke={colors.rule} strokeWidth={2} />
        <Path d="M0 144h356" stroke={colors.accent} strokeWidth={4} />
        <Circle cx={356} cy={144} r={6} fill={colors.accent} />
      </Svg>
      <View style={styles.car}>
        <VehicleArt bodyStyle="sedan" width={240} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignSelf: 'stretch', alignItems: 'center' },
  car: { position: 'absolute', bottom: 2 },
});
