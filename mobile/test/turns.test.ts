import { act, renderHook } from '@testing-library/react-native';
import { useValueInTurn } from '../src/hooks/turns';

let now = 0;
let frameCallbacks: ((dueAt: number) => void)[] = [];

beforeAll(() => {
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((run) => frameCallbacks.push(run));
});

function frame(lateMs: number) {
  const [dueAt, due] = [now + 17, frameCallbacks];
  [now, frameCallbacks] = [dueAt + lateMs, []];
  act(() => due.forEach((run) => run(dueAt)));
}

const useThree = (value: string) => useValueInTurn(value) + useValueInTurn(value) + useValueInTurn(value);
const useNine = (value: string) => useThree(value) + useThree(value) + useThree(value);

/** What the hook's users show after each frame, once their value has changed from "-" to "x". */
function framesOf(count: number, lateMs: number, useUsers = useThree) {
  const { result, rerender } = renderHook(useUsers, { initialProps: '-' });
  rerender('x');
  return Array.from({ length: count }, () => {
    frame(lateMs);
    return result.current;
  });
}

test('changes that come together take turns, with a frame to paint each', () => {
  expect(framesOf(6, 0)).toEqual(['---', 'x--', 'x--', 'xx-', 'xx-', 'xxx']);
});

test('on a device whose every frame is late, they all come after a short wait', () => {
  expect(framesOf(9, 30)).toEqual([...Array(8).fill('---'), 'xxx']);
});

test('when more than six wait, the oldest come at once', () => {
  expect(framesOf(3, 0, useNine)).toEqual(['xxx------', 'xxx------', 'xxxx-----']);
});
