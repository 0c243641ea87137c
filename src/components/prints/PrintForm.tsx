import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formatCount } from '@contracts/formatting';
import {
  createPrintFormSchema,
  type PrintFormValues,
} from '@contracts/printForm';
import type { CatalogItem } from '@/catalog/types';
import {
  ActionButton,
  DiscardDialog,
  FieldError,
  FormInput,
  IconButton,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
} from '@/components/common';
import { ItemSummaryRow } from '@/components/detail/ItemSummaryRow';
import { useServices } from '@/hooks/useAppRuntime';
import { toCalendarDate } from '@/utils/calendarDate';
import { DateField } from './DateField';
import { QualityField } from './QualityField';
import { SuggestingInput } from './SuggestingInput';
import { useDiscardGuard } from './useDiscardGuard';
import { usePrintActions } from './usePrintActions';

interface PrintFormProps {
  item: CatalogItem;
  printCount: number;
  /** The print to edit; undefined for a new one. */
  printId?: string;
  initialValues: PrintFormValues;
  suggestions: { printers: string[]; filaments: string[] };
  onClose(): void;
}

const FIELD_LABELS: Record<keyof PrintFormValues, string> = {
  printer: 'Printer',
  filament: 'Filament',
  quality: 'Quality',
  printedOn: 'Date',
  note: 'Note',
};

function describePrintCount(printCount: number): string {
  return printCount === 0
    ? 'Not printed yet'
    : `Printed ${formatCount(printCount, 'time')}`;
}

export function PrintForm({
  item,
  printCount,
  printId,
  initialValues,
  suggestions,
  onClose,
}: PrintFormProps) {
  const { clock } = useServices();
  const savedDate = printId === undefined ? undefined : initialValues.printedOn;
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitted, errors },
  } = useForm<PrintFormValues>({
    defaultValues: initialValues,
    // The form can stay open past midnight, so each validation reads the clock.
    resolver: (...args) =>
      zodResolver(
        createPrintFormSchema(toCalendarDate(clock.getNowMs()), savedDate),
      )(...args),
    mode: 'onChange',
    shouldFocusError: false,
  });
  const { dialogProps, disableGuard } = useDiscardGuard(isDirty);
  const { savePrint, deletePrint, isSaving } = usePrintActions(item.id, () => {
    disableGuard();
    onClose();
  });

  // The keyboard could cover an error.
  const submitForm = handleSubmit(
    values => savePrint(printId, values),
    Keyboard.dismiss,
  );
  // An invalid field can be scrolled out of view when Save is pressed.
  const invalidLabels = Object.entries(FIELD_LABELS)
    .filter(([name]) => name in errors)
    .map(([, label]) => label);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={printId === undefined ? 'Log print' : 'Edit print'}
          leading={
            <ActionButton variant="plain" label="Cancel" onPress={onClose} />
          }
          trailing={
            printId !== undefined && (
              <IconButton
                icon={Trash}
                label="Delete print"
                color="danger"
                onPress={() => deletePrint(printId)}
              />
            )
          }
        />
      }
      footer={
        <>
          {isSubmitted && invalidLabels.length > 0 && (
            <FieldError
              message={`Not saved yet. Check: ${invalidLabels.join(', ')}`}
            />
          )}
          <ActionButton label="Save" isBusy={isSaving} onPress={submitForm} />
        </>
      }
    >
      <RowGroup>
        <ItemSummaryRow item={item} subtitle={describePrintCount(printCount)} />
      </RowGroup>
      <SuggestingInput
        control={control}
        name="printer"
        label="Printer"
        placeholder="Name or model"
        suggestions={suggestions.printers}
      />
      <SuggestingInput
        control={control}
        name="filament"
        label="Filament"
        placeholder="Material, brand or color"
        suggestions={suggestions.filaments}
      />
      <RowGroup>
        <QualityField control={control} />
        <DateField control={control} />
      </RowGroup>
      <FormInput
        control={control}
        name="note"
        label="Note"
        placeholder="What would you change next time?"
        multiline
      />
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </ScrollScreen>
  );
}
