import type { Place } from "@workbench/ruby-runtime";

import { nameOf } from "../files/paths";

/** Such as `game.rb line 12, in Game#play`. */
export const describePlace = ({ path, line }: Place, method?: string) =>
  `${nameOf(path)} line ${line}${method ? `, in ${method}` : ""}`;

/** The innermost of a backtrace's places in each file. */
export const innermostPerFile = (places: Place[]) =>
  places.filter((place) => places.find(({ path }) => path === place.path) === place);
