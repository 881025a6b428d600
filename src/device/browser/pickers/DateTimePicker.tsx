import type {ReactElement} from 'react';
import {PickerSheet} from '../../shared/PickerSheet';
import type {DateTimePickerProps} from '../../types/pickers';
import {MonthCalendar} from './MonthCalendar';
import {TimeChooser} from './TimeChooser';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <PickerSheet {...props}>
      {(draft, setDraft) =>
        props.mode === 'date' ? (
          <MonthCalendar
            value={draft}
            minimumDate={props.minimumDate}
            onChange={setDraft}
          />
        ) : (
          <TimeChooser value={draft} onChange={setDraft} />
        )
      }
    </PickerSheet>
  );
}
