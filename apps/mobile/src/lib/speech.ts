import * as Speech from "expo-speech";

/** The words are English whatever the phone's language is. */
export const say = (words: string) => Speech.speak(words, { language: "en-US" });
