import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { PrintFormValues } from '@contracts/printForm';
import { ChipGroup, ChoiceChip, FormInput } from '@/components/common';
import { SPACE } from '@/theme';

const MAX_SUGGESTION_COUNT = 4;

interface SuggestingInputProps {
  control: Control<PrintFormValues>;
  name: 'printer' | 'filament';
  label: string;
  placeholder: string;
  /** Earlier entries, most recent first. */
  suggestions: string[];
}

/** While a new value is typed, only the suggestions that contain it remain. */
function selectSuggestions(suggestions: string[], text: string): string[] {
  const searchText = suggestions.includes(text)
    ? ''
    : text.trim().toLowerCase();
  return suggestions
    .filter(suggestion => suggestion.toLowerCase().includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function SuggestingInput({
  control,
  name,
  label,
  placeholder,
  suggestions,
}: SuggestingInputProps) {
  const { field } = useController({ control, name });

  return (
    <View style={styles.field}>
      <FormInput
        control={control}
        name={name}
        label={label}
        placeholder={placeholder}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <ChipGroup>
        {selectSuggestions(suggestions, field.value).map(suggestion => (
          <ChoiceChip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === field.value}
            onPress={() => field.onChange(suggestion)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs, marginBottom: -SPACE.xs },
});
