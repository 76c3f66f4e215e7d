// The message input and its send button.
import { messageBodySchema } from '@evenfare/shared/contract/support';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { TextInput, View } from 'react-native';
import { getValidationMessage } from '../../helpers/getValidationMessage.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { ErrorText } from '../ui/ErrorText.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { useInputAppearance } from '../ui/useInputAppearance.ts';

interface ChatComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function ChatComposer({
  value,
  onChangeText,
  onSend,
}: ChatComposerProps) {
  const styles = useStyles();
  const appearance = useInputAppearance();
  const validationMessage = getValidationMessage(messageBodySchema, value);
  return (
    <>
      {value.trim() !== '' && <ErrorText message={validationMessage} />}
      <View style={styles.composer}>
        <View style={styles.field}>
          {/* An invisible copy of the text sets the height, which also shrinks after a send. */}
          <AppText aria-hidden style={[styles.text, styles.sizer]}>
            {`${value} `}
          </AppText>
          <TextInput
            aria-label="Message"
            placeholder="Write a message"
            multiline
            textAlignVertical="top"
            value={value}
            onChangeText={onChangeText}
            {...appearance}
            style={[styles.text, styles.input]}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="filled"
          isDisabled={validationMessage !== undefined}
          onPress={onSend}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors, radii, space, typography }) => ({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    flex: 1,
    maxHeight: 132,
    overflow: 'hidden',
    borderRadius: radii.floating,
    backgroundColor: colors.inset,
  },
  text: {
    ...typography.body,
    paddingHorizontal: space.lg,
    paddingTop: 11,
    paddingBottom: 11,
    color: colors.ink,
  },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
