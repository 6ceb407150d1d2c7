// Where a pupil is in a video. It outlives the players, which are replaced whenever the address is renewed.
import { isVideoDone, resumePosition } from '@pupitre/core';
import type { VideoPlayer } from 'expo-video';

type Player = Pick<VideoPlayer, 'currentTime' | 'playbackRate' | 'play' | 'pause'>;

export class Playhead {
  position = 0;
  speed = 1;
  private seconds = 0;
  private saved = 0;
  private wantsToPlay = true;
  /** Null until a player has made its resume jump: before that it reports 0, which must never be saved. */
  private player: Player | null = null;

  constructor(private readonly onSave: (positionSec: number, videoSeconds: number) => void) {}

  /** Hands over a player that is ready. `stored` matters only the first time. */
  attach(player: Player, seconds: number, stored: number): void {
    if (this.player === player) return;
    if (!this.seconds) this.position = this.saved = resumePosition(stored, seconds);
    this.seconds = seconds;
    this.player = player;
    if (this.position) player.currentTime = this.position;
    player.playbackRate = this.speed;
    this.setPlaying(this.wantsToPlay);
  }

  detach(): void {
    this.player = null;
    this.save();
  }

  setPlaying(playing: boolean): void {
    this.wantsToPlay = playing;
    if (playing && this.position >= this.seconds) this.seek(0);
    if (playing) this.player?.play();
    else this.player?.pause();
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    if (!this.player) return;
    this.player.playbackRate = speed;
    // On iOS, setting `playbackRate` also starts a paused player.
    if (!this.wantsToPlay) this.player.pause();
  }

  seek(position: number): void {
    this.reach(Math.min(this.seconds, Math.max(0, position)));
    if (this.player) this.player.currentTime = this.position;
  }

  follow(): void {
    // A phone's player still says 0 while its resume jump is under way.
    const reached = this.player?.currentTime;
    if (reached && this.position < this.seconds) this.reach(reached);
  }

  finish(): void {
    this.wantsToPlay = false;
    this.reach(this.seconds);
  }

  save(): void {
    const second = Math.floor(this.position);
    if (second === this.saved) return;
    this.saved = second;
    this.onSave(second, this.seconds);
  }

  private reach(position: number): void {
    this.position = position;
    if (isVideoDone(Math.floor(position), this.seconds) && !isVideoDone(this.saved, this.seconds))
      this.save();
  }
}
