import { screen } from '@testing-library/react-native';
import { settle } from './app';

/** Reports, as the phone does, that the topmost screen has arrived. */
export async function finishPresenting() {
  const screens = screen.container.queryAll(node =>
    /^RNS(Modal)?Screen$/.test(node.type),
  );
  await settle(() => screens.at(-1).props.onAppear({}));
}
