import {useState} from 'react';
import {useFloorContext} from '../FloorContext';

/** State that returns to `initialValue` whenever the open sheet changes. */
export function useSheetState<Value>(
  initialValue: Value,
): [Value, (value: Value) => void] {
  const {sheet} = useFloorContext();
  const [state, setState] = useState({sheet, value: initialValue});
  return [
    state.sheet === sheet ? state.value : initialValue,
    value => setState({sheet, value}),
  ];
}
