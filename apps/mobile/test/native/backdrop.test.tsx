import { render, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Motion } from "@/components/ui/backdrop/Motion";

jest.mock("@/components/ui/use-in-view", () => ({ useInView: () => true }));

test.each([
  ["bubbles", "bubble"],
  ["waves", "wave"],
] as const)("%s stand still while the keyboard is up", async (animation, shape) => {
  async function playStates(isVisible: boolean) {
    jest.mocked(useKeyboardState).mockImplementation((select) => select!({ isVisible } as never));
    await render(<Motion animation={animation} />);
    const shapes = screen.getAllByTestId(shape);
    return new Set(shapes.map(({ props }) => props.jestInlineStyle.animationPlayState));
  }
  expect(await playStates(false)).toEqual(new Set(["running"]));
  expect(await playStates(true)).toEqual(new Set(["paused"]));
});
