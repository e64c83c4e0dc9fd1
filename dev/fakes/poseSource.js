import { createRandom } from '../signals/random';
import { createMotionSensor } from '../soundMap/motionSensor';

const DELIVERY_INTERVAL_MS = 33;

/** Sensors that report the scripted `user`'s hand, with the errors of the accuracy section. */
export function createFakePoseSource({ clock, user, capability = 'motion' }) {
  const behaviour = { isStalled: false };
  let subscriptionCount = 0;

  function subscribe(requestedCapability, listener) {
    const sensor = createMotionSensor({
      hand: user.hand,
      random: createRandom(1),
      startSec: user.getTimeSec(),
    });
    let timeoutId = clock.setTimeout(deliverSamples, DELIVERY_INTERVAL_MS);

    function deliverSamples() {
      timeoutId = clock.setTimeout(deliverSamples, DELIVERY_INTERVAL_MS);
      const samples = sensor.readSamples(user.getTimeSec());
      user.advanceUser();
      if (behaviour.isStalled) return;
      for (const sample of samples) {
        listener(requestedCapability === 'motion' ? sample : { rotation: sample.rotation });
      }
    }

    subscriptionCount++;
    return () => {
      subscriptionCount--;
      clock.clearTimeout(timeoutId);
    };
  }

  return {
    getCapability: async () => capability,
    subscribe,
    behaviour,
    getMicrophonePosition: user.getListeningPosition,
    getSubscriptionCount: () => subscriptionCount,
  };
}
