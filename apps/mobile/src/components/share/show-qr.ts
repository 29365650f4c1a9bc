import { opaqueObject } from "@legendapp/state";
import { router } from "expo-router";

import { qrSubject$, type ShareSubject } from "@/state/share/subject";

export function showQr(subject: ShareSubject): void {
  qrSubject$.set(opaqueObject({ subject }));
  router.push({ pathname: "/qr", params: "text" in subject ? {} : { id: subject.id } });
}
