import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { View } from '../platform/View';

interface BrowserStackProps {
  screenOptions?: StackNavigationOptions;
  children: ReactNode;
}

/** Stacks the screens without the cards, gestures and headers that only phones use. */
function BrowserStack(props: BrowserStackProps): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  const firstVisibleIndex = state.routes.findLastIndex(
    ({ key }) => descriptors[key]?.options.presentation !== 'transparentModal',
  );
  return render(
    state.routes.map(({ key }, index) => (
      <View
        key={key}
        aria-hidden={index !== state.index}
        inert={index !== state.index && index >= firstVisibleIndex}
        data-page={index < firstVisibleIndex ? 'hidden' : 'shown'}
        className={`absolute inset-0 ${index > firstVisibleIndex ? '' : 'bg-background'}`}
      >
        {descriptors[key]?.render()}
      </View>
    )),
  );
}

export const createStack = createNavigatorFactory(BrowserStack);
