import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useFocusedInputHandler } from 'react-native-keyboard-controller';
import { BlockScrollView } from './BlockScrollView';
import type { BlockScrollViewHandle } from './types';

function renderBlocks() {
  const ref = createRef<BlockScrollViewHandle>();
  const onScroll = jest.fn();
  const blocks = ['a', 'b'].map((key) => <View key={key} testID={key} />);
  render(
    <BlockScrollView
      {...{ ref, blocks, onScroll }}
      footer={null}
      maxContentWidth={720}
      isPrepending={false}
    />,
  );
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  return {
    handle: ref.current!,
    onScroll,
    scrollTo,
    scrollView: screen.getByTestId('editor-scroll-view'),
  };
}

function reportLayout(testId: string, y: number, height: number) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { y, height } } });
}

test('scrolls to an anchor once its block is laid out, and reports anchors', () => {
  const { handle, onScroll, scrollTo, scrollView } = renderBlocks();
  handle.scrollToAnchor({ key: 'b', fraction: 0.5 });
  reportLayout('a', 0, 100);
  reportLayout('b', 100, 400);
  expect(scrollTo.mock.calls).toEqual([[{ y: 300, animated: false }]]);
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 200 } } });
  expect(onScroll.mock.calls).toEqual([[{ key: 'b', fraction: 0.25 }]]);
});

test('keeps the caret above a rising keyboard until the user scrolls away', async () => {
  const { scrollTo, scrollView } = renderBlocks();
  let viewportHeight = 700;
  Object.assign(screen.UNSAFE_getAllByType(View)[0].instance, {
    contains: () => true,
    measureInWindow: (report) => report(0, 50, 390, viewportHeight),
  });
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureInWindow: (report) => report(0, 200, 390, 900) });
  const caret = { position: 5, y: 400 };
  const [{ onSelectionChange }] = jest.mocked(useFocusedInputHandler).mock.lastCall!;
  await act(async () => onSelectionChange({ selection: { start: caret, end: caret } }));
  expect(scrollTo).not.toHaveBeenCalled();

  reportLayout('editor-scroll-view', 0, (viewportHeight = 400));
  fireEvent(scrollView, 'scrollBeginDrag');
  reportLayout('editor-scroll-view', 0, (viewportHeight = 300));
  expect(scrollTo.mock.calls).toEqual([[{ y: 200 + 400 + 24 - (50 + 400), animated: false }]]);
});
