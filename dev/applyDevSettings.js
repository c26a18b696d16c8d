const DENIED_RESULT = { status: "denied" };

async function rejectWrite() {
  throw new Error("Simulated write failure: isStorageFailing is true");
}

/** Returns `adapters` with the conditions of `settings` simulated. With the defaults, every call passes through. */
export function applyDevSettings(adapters, settings) {
  const { clock, contacts, imagePicker, mediaStore, network, notifications, storage } = adapters;

  function overrideWhen(settingName, overrideMethod, method) {
    return (...args) => (settings.getValues()[settingName] ? overrideMethod() : method(...args));
  }

  function addMediaDelay(method) {
    return async (...args) => {
      const { mediaDelayMs } = settings.getValues();
      if (mediaDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, mediaDelayMs));
      return method(...args);
    };
  }

  const isOnline = overrideWhen("isOffline", async () => false, network.isOnline);

  function subscribeToNetwork(listener) {
    const notifyListener = async () => listener(await isOnline());
    const unsubscribeFromNetwork = network.subscribe(notifyListener);
    const unsubscribeFromSettings = settings.subscribe((changes) => {
      if ("isOffline" in changes) notifyListener();
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromSettings();
    };
  }

  return {
    ...adapters,
    clock: { getNow: () => new Date(clock.getNow().getTime() + settings.getValues().clockOffsetMs) },
    contacts: { pickContact: overrideWhen("isContactsDenied", async () => DENIED_RESULT, contacts.pickContact) },
    imagePicker: {
      ...imagePicker,
      takePhoto: overrideWhen("isCameraDenied", async () => DENIED_RESULT, imagePicker.takePhoto),
    },
    mediaStore: {
      ...mediaStore,
      put: overrideWhen("isStorageFailing", rejectWrite, addMediaDelay(mediaStore.put)),
      get: addMediaDelay(mediaStore.get),
      getUri: addMediaDelay(mediaStore.getUri),
    },
    network: { isOnline, subscribe: subscribeToNetwork },
    notifications: {
      ...notifications,
      getPermissionStatus: overrideWhen(
        "isNotificationsDenied",
        async () => "denied",
        notifications.getPermissionStatus,
      ),
      requestPermission: overrideWhen("isNotificationsDenied", async () => "denied", notifications.requestPermission),
    },
    storage: { ...storage, setItem: overrideWhen("isStorageFailing", rejectWrite, storage.setItem) },
  };
}
