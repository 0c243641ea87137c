import {
  ScreenHeader,
  ScrollScreen,
  SkeletonRows,
  LoadFailure,
} from '@/components/common';
import { DeletedItemMessage } from '@/components/detail/DeletedItemMessage';
import { PrintForm } from '@/components/prints/PrintForm';
import { useItem } from '@/hooks/useItems';
import { usePrints, usePrintSuggestions } from '@/hooks/usePrints';
import { useToday } from '@/hooks/useToday';
import type { AppScreenProps } from '@/navigation/routes';

export function LogPrintScreen({
  route,
  navigation,
}: AppScreenProps<'LogPrint'>) {
  const { itemId, printId, prefill } = route.params;
  const today = useToday();
  const itemQuery = useItem(itemId);
  const printsQuery = usePrints(itemId);
  const suggestionsQuery = usePrintSuggestions();
  const { data: item } = itemQuery;
  const { data: prints } = printsQuery;
  const { data: suggestions } = suggestionsQuery;

  if (!item || !prints || !suggestions) {
    const failedQuery = [itemQuery, printsQuery, suggestionsQuery].find(
      query => query.isError,
    );
    return (
      <ScrollScreen
        header={<ScreenHeader title="Log print" onBack={navigation.goBack} />}
      >
        {item === null && <DeletedItemMessage onClose={navigation.goBack} />}
        {item !== null &&
          (failedQuery ? (
            <LoadFailure
              title="Couldn’t open the print log"
              onRetry={failedQuery.refetch}
            />
          ) : (
            <SkeletonRows rowCount={4} />
          ))}
      </ScrollScreen>
    );
  }

  const source = prints.find(print => print.id === printId) ?? {
    ...prefill,
    printedOn: today,
  };
  return (
    <PrintForm
      // A link can change the parameters while the screen is shown.
      key={JSON.stringify(route.params)}
      item={item}
      printCount={prints.length}
      printId={printId}
      initialValues={{
        printer: source.printer ?? suggestions.printers[0] ?? '',
        filament: source.filament ?? suggestions.filaments[0] ?? '',
        quality: source.quality ?? 0,
        printedOn: source.printedOn,
        note: source.note ?? '',
      }}
      suggestions={suggestions}
      onClose={navigation.goBack}
    />
  );
}
