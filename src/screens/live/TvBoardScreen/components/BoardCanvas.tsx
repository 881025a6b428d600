import {useState, type ReactElement, type ReactNode} from 'react';
import {View, type LayoutRectangle, type ViewStyle} from 'react-native';

// A 1920×1080 screen less the toolbar, and the same content stacked.
const LANDSCAPE_SIZE = {width: 1920, height: 1020};
const PORTRAIT_SIZE = {width: 1160, height: 1900};

function isPortrait({width, height}: LayoutRectangle): boolean {
  return height > width;
}

function getCanvasStyle(layout: LayoutRectangle): ViewStyle {
  const minSize = isPortrait(layout) ? PORTRAIT_SIZE : LANDSCAPE_SIZE;
  const scale = Math.min(
    layout.width / minSize.width,
    layout.height / minSize.height,
  );
  const width = layout.width / scale;
  const height = layout.height / scale;
  return {
    width,
    height,
    left: (layout.width - width) / 2,
    top: (layout.height - height) / 2,
    transform: [{scale}],
  };
}

/** Lays the board out in Full HD pixels and scales it to the window, so that it never scrolls. */
export function BoardCanvas({
  children,
}: {
  children: (isPortrait: boolean) => ReactNode;
}): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      {layout !== null && layout.height > 0 && (
        <View
          className="absolute gap-[28px] px-[56px] pt-[40px]"
          style={getCanvasStyle(layout)}>
          {children(isPortrait(layout))}
        </View>
      )}
    </View>
  );
}
