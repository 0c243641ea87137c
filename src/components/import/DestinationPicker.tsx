import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { TEXT_LIMITS } from '@contracts/records';
import { ChipGroup, ChoiceChip, LabeledInput } from '@/components/common';
import { getLibraryIcon } from '@/components/libraries/libraryIcons';
import { useLibraries } from '@/hooks/useLibraries';
import type { Destination } from './useStartImport';

const COLLAPSED_LIBRARY_COUNT = 6;

interface DestinationPickerProps {
  destination: Destination;
  onChange(destination: Destination): void;
}

export function DestinationPicker({
  destination,
  onChange,
}: DestinationPickerProps) {
  const { data: libraries = [] } = useLibraries();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLibraryId =
    destination.kind === 'existing' ? destination.libraryId : undefined;
  const visibleLibraries = libraries.filter(
    (library, index) =>
      isExpanded ||
      index < COLLAPSED_LIBRARY_COUNT ||
      library.id === selectedLibraryId,
  );

  return (
    <>
      <ChipGroup title="Add to">
        {visibleLibraries.map(library => (
          <ChoiceChip
            key={library.id}
            label={library.name}
            icon={getLibraryIcon(library.icon)}
            isSelected={library.id === selectedLibraryId}
            onPress={() =>
              onChange({ kind: 'existing', libraryId: library.id })
            }
          />
        ))}
        {visibleLibraries.length < libraries.length && (
          <ChoiceChip
            label={`${libraries.length - visibleLibraries.length} more`}
            trailingIcon={ChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <ChoiceChip
          label="Unfiled"
          icon={Inbox}
          isSelected={selectedLibraryId === null}
          onPress={() => onChange({ kind: 'existing', libraryId: null })}
        />
        <ChoiceChip
          label="New library…"
          icon={Plus}
          isAccented
          isSelected={destination.kind === 'new'}
          onPress={() =>
            onChange(
              destination.kind === 'new'
                ? destination
                : { kind: 'new', name: '' },
            )
          }
        />
      </ChipGroup>
      {destination.kind === 'new' && (
        <LabeledInput
          label="Library name"
          placeholder="Same as the folder"
          value={destination.name}
          onChangeText={name => onChange({ kind: 'new', name })}
          maxLength={TEXT_LIMITS.libraryName}
          enterKeyHint="done"
        />
      )}
    </>
  );
}
