import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import { ListRow, RowGroup } from '@/components/common';
import { useLibraries } from '@/hooks/useLibraries';
import { usePalette } from '@/theme';
import { getLibraryIcon } from './libraryIcons';
import { NewLibraryRow } from './NewLibraryRow';

export interface LibraryChoicesProps {
  /** Null is Unfiled; undefined marks no row. */
  selectedLibraryId: string | null | undefined;
  onSelect(libraryId: string | null, name: string): void;
}

/** The libraries as a single choice, with a row that creates one inline. */
export function LibraryChoices({
  selectedLibraryId,
  onSelect,
}: LibraryChoicesProps) {
  const palette = usePalette();
  const { data: libraries = [] } = useLibraries();
  const choices: { id: string | null; name: string; icon: LucideIcon }[] = [
    ...libraries.map(({ id, name, icon }) => ({
      id,
      name,
      icon: getLibraryIcon(icon),
    })),
    { id: null, name: 'Unfiled', icon: Inbox },
  ];

  return (
    <RowGroup>
      <NewLibraryRow
        onCreated={library => onSelect(library.id, library.name)}
      />
      {choices.map(({ id, name, icon }) => (
        <ListRow
          key={id ?? 'unfiled'}
          role="radio"
          aria-checked={id === selectedLibraryId}
          title={name}
          icon={icon}
          iconColor={id === null ? 'secondaryText' : 'accent'}
          trailing={
            id === selectedLibraryId && (
              <Check size={20} color={palette.accent} />
            )
          }
          onPress={() => onSelect(id, name)}
        />
      ))}
    </RowGroup>
  );
}
