// One editable row of the route box. While active it holds the search text, and
// shows its current place as the placeholder.
import {
  MAX_SEARCH_TEXT_LENGTH,
  type Place,
} from '@evenfare/shared/contract/places';
import {
  formatWaypointRole,
  type WaypointRole,
} from '@evenfare/shared/rules/waypointRoles';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { useInputAppearance } from '../ui/useInputAppearance.ts';
import { useSearchFieldStyles } from '../ui/useSearchFieldStyles.ts';
import { WaypointMarker } from '../ui/WaypointMarker.tsx';

const MAX_FONT_SCALE = 1.5;
const PROMPTS = {
  pickup: 'Where from?',
  stop: 'Where to stop?',
  destination: 'Where to?',
};

interface WaypointFieldProps {
  role: WaypointRole;
  place: Place | null;
  /** null while another field, or none, is active. */
  searchText: string | null;
  isLocked: boolean;
  onActivate: () => void;
  onSearchTextChange: (text: string) => void;
  /** Buttons at the right, shown while nothing is typed. */
  children?: ReactNode;
}

export function WaypointField({
  role,
  place,
  searchText,
  isLocked,
  onActivate,
  onSearchTextChange,
  children,
}: WaypointFieldProps) {
  const styles = useStyles();
  const searchStyles = useSearchFieldStyles();
  const appearance = useInputAppearance();
  const inputRef = useRef<TextInput>(null);
  const isActive = searchText !== null;

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [isActive]);

  return (
    <View style={role.kind !== 'pickup' && styles.ruled}>
      <View style={[styles.row, isActive && styles.active]}>
        <WaypointMarker {...role} />
        <View style={styles.field}>
          <TextInput
            ref={inputRef}
            aria-label={formatWaypointRole(role)}
            {...appearance}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={searchText ?? place?.label ?? ''}
            placeholder={place?.label ?? PROMPTS[role.kind]}

            readOnly={isLocked}
            maxLength={MAX_SEARCH_TEXT_LENGTH}
            numberOfLines={1}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            onFocus={isActive || isLocked ? undefined : onActivate}
            onChangeText={onSearchTextChange}
            style={[searchStyles.input, styles.input]}
          />
          {/* Covers the input, which cannot end a long label with an ellipsis. */}
          {!isActive && place && (
            <View aria-hidden style={styles.label}>
              <AppText
                variant="label"
                color={isLocked ? 'muted' : 'ink'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {place.label}
              </AppText>
            </View>
          )}
        </View>
        {searchText ? (
          <IconButton
            icon={CircleX}
            label="Clear search"
            color="muted"
            onPress={() => onSearchTextChange('')}
          />
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(
  ({ colors, radii, space, minTargetSize }) => ({
    ruled: {
      marginTop: 2,
      paddingTop: 2,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.rule,
    },
    row: {
      minHeight: minTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: space.xs,
      borderRadius: radii.input,
    },
    active: { backgroundColor: colors.inset },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignSelf: 'stretch',
      marginLeft: space.sm,
    },
    input: { paddingVertical: space.sm },
    label: {
      position: 'absolute',
      inset: 0,
      justifyContent: 'center',
      backgroundColor: colors.raised,
      pointerEvents: 'none',
    },
  })
);
