/** A refusal whose message is written for the user and can be shown as it is. */
export class Refusal extends Error {
  override name = 'Refusal';
}
