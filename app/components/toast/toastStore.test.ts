import { expireToast, showToast, toastStore } from './toastStore';

test('the timeout of a replaced toast does not hide its successor', () => {
  const [first, second] = [{ message: 'First' }, { message: 'Second' }];
  showToast(first);
  showToast(second);
  expireToast(first);
  expect(toastStore.getState().toast).toBe(second);
  expireToast(second);
  expect(toastStore.getState().toast).toBeNull();
});
