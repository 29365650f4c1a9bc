import { z } from "zod";

import { stored } from "../stored";

export const lastLessonId$ = stored("lastLesson", z.string().catch(""));
