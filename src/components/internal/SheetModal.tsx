import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';
import {Keyboard, Modal} from 'react-native';
import {create} from 'zustand';
import {loadLazily} from '../../utils/loadLazily';
import {ToastHost} from '../Toast';
import {
  SHEET_ANIMATION_MS,
  type SheetPanelComponent,
  type SheetPanelProps,
} from './sheetTypes';

// Keeps the sheet, gesture and animation libraries out of the browser's first download.
// The cast restores the type parameter that `loadLazily` drops.
const SheetPanel = loadLazily(
  async () =>
    (
      await import(
        /* webpackChunkName: "sheet", webpackPrefetch: true */ './SheetPanel'
      )
    ).SheetPanel,
) as SheetPanelComponent;

const SetParentCoveredContext = createContext<
  ((isCovered: boolean) => void) | null
>(null);

const useClosingSheetCount = create<number>(() => 0);

/**
 * Stays true during the closing animation, and waits for other sheets to finish closing,
 * because iOS cannot present a modal while a sibling is still presented.
 */
function useIsPresented(isOpen: boolean): boolean {
  const [isPresented, setIsPresented] = useState(false);
  const closingSheetCount = useClosingSheetCount();
  const isClosing = isPresented && !isOpen;

  useLayoutEffect(() => {
    if (!isClosing) {
      return;
    }
    useClosingSheetCount.setState(count => count + 1);
    const timer = setTimeout(() => setIsPresented(false), SHEET_ANIMATION_MS);
    return () => {
      clearTimeout(timer);
      useClosingSheetCount.setState(count => count - 1);
    };
  }, [isClosing]);

  useEffect(() => {
    // The store is read again because a sibling may have started closing in this commit.
    if (isOpen && !isPresented && useClosingSheetCount.getState() === 0) {
      // A sheet ignores a keyboard that opened before it, and would appear behind it.
      Keyboard.dismiss();
      setIsPresented(true);
    }
  }, [closingSheetCount, isOpen, isPresented]);

  return isPresented;
}

/** `Modal` supplies the dialog role, the focus trap, Escape and the Android back button. */
export function SheetModal<Item>(
  props: SheetPanelProps<Item>,
): ReactElement | null {
  const {isOpen, onClose} = props;
  const isPresented = useIsPresented(isOpen);
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = useContext(SetParentCoveredContext);
  // Callers often clear a sheet's data on close, so the last content stays while it slides out.
  const [openProps, setOpenProps] = useState(props);
  if (isOpen && openProps !== props) {
    setOpenProps(props);
  }

  useEffect(() => {
    if (!isPresented) {
      return;
    }
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [isPresented, setParentCovered]);

  function handleClose(): void {
    if (isOpen) {
      onClose();
    }
  }

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={openProps.title}
      aria-hidden={isCovered}
      onRequestClose={handleClose}>
      <SetParentCoveredContext value={setIsCovered}>
        <SheetPanel {...openProps} isOpen={isOpen} onClose={handleClose} />
      </SetParentCoveredContext>
      <ToastHost />
    </Modal>
  );
}
