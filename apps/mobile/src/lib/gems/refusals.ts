import { GEMS_LIMIT_BYTES } from "@workbench/ruby-runtime/project";

import { formatSize } from "@/lib/format";
import { Refusal } from "@/lib/refusal";

const LIMIT = formatSize(GEMS_LIMIT_BYTES);

export const refusals = {
  damaged: () => new Refusal("This file is damaged or is not a gem. Download it again."),
  native: (name: string) =>
    new Refusal(`${name} has a native extension, and only gems written in Ruby alone run here.`),
  tooLarge: () => new Refusal(`This gem holds more than ${LIMIT}.`),
  noRoom: () => new Refusal(`All gems together can hold at most ${LIMIT}. Remove one in Settings.`),
};
