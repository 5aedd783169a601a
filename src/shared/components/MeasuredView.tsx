import { type ReactElement, type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (size: Size) => ReactNode;
}

/** Renders `children` once its own size is known. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
