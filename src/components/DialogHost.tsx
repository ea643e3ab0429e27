import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

type Layers = ReadonlyMap<string, ReactNode>;

const LayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('A dialog is only for screens inside DialogHost.');
});

/** Draws `content`, if any, over all screens for as long as the caller is mounted. It keeps the caller's navigation, and no other context. */
export function useLayer(content: ReactNode): void {
  const id = useId();
  const setLayers = useContext(LayersContext);
  const navigation = useContext(NavigationContext);
  const open = !!content;
  useLayoutEffect(() => {
    if (content) {
      const layer = (
        <NavigationContext value={navigation}>{content}</NavigationContext>
      );
      setLayers(layers => new Map(layers).set(id, layer));
    }
  }, [content, id, navigation, setLayers]);
  useLayoutEffect(() => {
    if (open) {
      Keyboard.dismiss();
      return () =>
        setLayers(layers => new Map([...layers].filter(([key]) => key !== id)));
    }
  }, [id, open, setLayers]);
}

/**
 * Stacks dialogs over its children as plain views. Native modals will not do: when two come or go at
 * once, iOS can leave an invisible one that takes every touch. Paper's Portal leaves what it covers in
 * reach of Android's screen reader.
 */
const DialogHost = ({children}: {children: ReactNode}): ReactElement => {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <LayersContext value={setLayers}>
      {[['screens', children] as const, ...layers].map(([id, layer], index) => {
        const covered = index < layers.size;
        return (
          <View
            key={id}
            // Never flattened, or covering it would rebuild the native views inside.
            collapsable={false}
            aria-hidden={covered}
            {...{inert: covered}}
            style={StyleSheet.absoluteFill}>
            {layer}
          </View>
        );
      })}
    </LayersContext>
  );
};

export default DialogHost;
