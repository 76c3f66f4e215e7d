// The issue, lost-item and safety forms. A sent report continues as a chat.
import { MAX_DESCRIPTION_LENGTH } from '@evenfare/shared/contract/support';
import { useRef } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ChoiceChips } from '../../components/ui/ChoiceChips.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { TextArea } from '../../components/ui/TextArea.tsx';
import {
  listCategoryOptions,
  REPORT_TITLES,
} from '../../helpers/supportLabels.ts';
import { useReportForm } from '../../hooks/useReportForm.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { TripLinkField } from './TripLinkField.tsx';

const TEXTS_BY_KIND = {
  issue: {
    question: 'What went wrong?',
    explanation: 'Tell us, and we’ll look into it.',
    trip: 'Link a trip (optional)',
    placeholder: 'What happened, and what can we do to put it right?',
  },
  lost_item: {
    question: 'What did you leave behind?',
    explanation: 'We’ll ask your driver to check the car.',
    trip: 'Choose the trip',
    placeholder: 'What does it look like, and where in the car was it?',
  },
  safety: {
    question: 'What happened?',
    explanation:
      'We read safety reports first. If you’re in danger now, call emergency services.',
    trip: 'Link a trip (optional)',
    placeholder: 'Share as much as you’re comfortable with.',
  },
};

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { kind } = route.params;
  const styles = useStyles();
  const descriptionInput = useRef<TextInput>(null);
  const texts = TEXTS_BY_KIND[kind];
  const form = useReportForm(route.params, ticket =>
    navigation.replace('Chat', { ticketId: ticket.id })
  );
  const { draft, errors, updateDraft } = form;

  function handleSubmit() {
    // Focus scrolls the description into view; the keyboard would hide other errors.
    if (form.isOnlyDescriptionInvalid) {
      descriptionInput.current?.focus();
    } else {
      Keyboard.dismiss();
    }
    form.submitForm();
  }

  return (
    <Screen
      title={REPORT_TITLES[kind]}
      footer={
        <>
          <ErrorText message={form.formError} />
          <Button
            label="Send report"
            isBusy={form.isSending}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <View style={styles.form}>
        <View style={styles.group}>
          <TripLinkField
            rideId={draft.rideId}
            placeholder={texts.trip}
            onChange={rideId => updateDraft({ rideId })}
          />
          <ErrorText message={errors?.trip} />
        </View>
        <View style={styles.group}>
          <View style={styles.question}>
            <AppText role="heading" variant="title">
              {texts.question}
            </AppText>
            <AppText variant="detail" color="muted">
              {texts.explanation}
            </AppText>
          </View>
          <ChoiceChips
            label="Category"
            options={listCategoryOptions(kind)}
            value={draft.category}
            onChange={category => updateDraft({ category })}
          />
          <ErrorText message={errors?.category} />
        </View>
        <TextArea
          ref={descriptionInput}
          label="Description"
          placeholder={texts.placeholder}
          value={draft.description}
          error={errors?.description}
          maxCodePoints={MAX_DESCRIPTION_LENGTH}
          onChangeText={description => updateDraft({ description })}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  form: { gap: space.xl },
  group: { gap: space.sm },
  question: { gap: space.xs, marginBottom: space.xs },
}));
