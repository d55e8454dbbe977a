/** Notes every clip that the page starts, as `sounds/cow` or `voices/ko/cow`. */
export class Ears {
  constructor(page) {
    this.page = page;
  }

  static async on(page) {
    await page.addInitScript(() => {
      const play = HTMLMediaElement.prototype.play;
      window.played = [];
      HTMLMediaElement.prototype.play = function () {
        const clip = /(?:voices\/\w+|sounds|music)\/\w+/.exec(this.src)?.[0];
        window.played.push({ clip, volume: this.volume, element: new WeakRef(this) });
        return play.call(this);
      };
    });
    return new Ears(page);
  }

  heardWithTaps = () => this.page.evaluate(() => window.played.map(({ clip }) => clip));

  /** For `expect.poll(ears.heard).toContain(…)`. Soft taps depend on what has loaded by then. */
  heard = async () => (await this.heardWithTaps()).filter((clip) => clip !== 'sounds/tap');

  /** What is making a sound at this moment. */
  sounding = () =>
    this.page.evaluate(() => [
      ...new Set(
        window.played
          .filter(({ element }) => element.deref()?.paused === false)
          .map(({ clip }) => clip),
      ),
    ]);

  volumeOf = (name) =>
    this.page.evaluate((clip) => window.played.findLast((one) => one.clip === clip)?.volume, name);

  forget = () => this.page.evaluate(() => (window.played = []));
}
