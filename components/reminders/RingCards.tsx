/** On a phone the system shows a ringing reminder, with its buttons, even over the app. */
export const RingCards = (): null => null;
