export const trip = {
  directionsTo: 'Directions to %{carParkName}',
  unlock: {
    action: 'Unlock and pay %{price}/min',
    pending: 'Unlocking…',
    meterNote: 'The meter starts when the motorbike unlocks.',
    cancel: 'Cancel for free',
    otherVehicle: 'Take this one instead',
    changeVehicle: 'Switch to %{plate}',
    unlocking: {
      title: 'Unlocking',
      accent: 'your motorbike',
      message: 'Stay next to %{plate}. Underground, this can take a few seconds.',
    },
    locked: {
      title: 'The motorbike',
      accent: 'is still locked',
      message: '%{plate} didn’t unlock, and you haven’t been charged. Please try again.',
    },
    unanswered: {
      title: 'The motorbike',
      accent: 'hasn’t answered',
      message: 'If %{plate} unlocks in a moment, your trip starts by itself. You pay nothing until then.',
    },
    exhausted: {
      title: 'This motorbike',
      accent: 'won’t unlock',
      message: 'Sorry, we can’t open %{plate}. You haven’t been charged, and cancelling is free.',
    },
  },
  guide: {
    skip: 'Skip, I know this motorbike',
    done: 'Let’s ride',
    unplug: {
      title: 'Unplug',
      accent: 'the motorbike',
      description: 'It’s unlocked and your trip has started. The cable stays in the car park.',
      first: 'Hold the plug, not the cable',
      second: 'Pull it out of the motorbike',
      third: 'Hang it on the charger',
    },
    helmet: {
      title: 'Take',
      accent: 'your helmet',
      description: 'One helmet is under the seat, next to the key of the top case.',
      first: 'Lift the seat',
      second: 'Take out the helmet',
      third: 'Put it on and fasten the strap',
    },
    openTopCase: {
      title: 'Open',
      accent: 'the top case',
      description: 'The second helmet is inside. You’ll find the key under the seat.',
      first: 'Turn the key 45° to the right',
      second: 'Push the key in',
      third: 'Pull the lever',
    },
    power: {
      title: 'Press POWER',
      accent: 'twice',
      description: 'The same button releases the handlebar and switches the motorbike on.',
      first: 'Press once to release the handlebar',
      second: 'Press again to switch on',
      third: 'Wait for the display to light up',
    },
    start: {
      title: 'Brake and',
      accent: 'press START',
      description: 'The motor is silent, so the motorbike is ready even though you hear nothing.',
      first: 'Hold both brakes',
      second: 'Press START',
      third: 'Turn the throttle gently',
    },
    closeTopCase: {
      title: 'Close',
      accent: 'the top case',
      description: 'Put the second helmet back inside, and take out your own things.',
      first: 'Lower the lid and press it down',
      second: 'Push the lever in until it clicks',
      third: 'Turn the key 45° to the left',
    },
    returnKey: {
      title: 'Put back',
      accent: 'the key',
      description: 'It stays under the seat, so that the next rider can open the top case.',
      first: 'Take the key out of the top case',
      second: 'Put it under the seat with your helmet',
      third: 'Press the seat shut',
    },
  },
  active: {
    status: 'Trip in progress',
    time: 'Time',
    costSoFar: 'Cost so far',
    finalCost: 'Final cost',
    battery: '%{batteryPct}% · %{rangeKm} km',
    guide: 'Guide',
    returnCarParks: 'Where to return it',
    end: 'End trip',
  },
  alerts: {
    outsideZone: {
      title: 'You’ve left the riding zone.',
      message: 'The motorbike keeps working. Head back when it’s safe.',
    },
    lowBattery: {
      title: 'Low battery.',
      message: 'About %{rangeKm} km left. Head for the nearest car park.',
    },
    offline: 'Your trip continues. Battery and chargers may be out of date.',
    closingSoon: {
      title: '%{carParkName} closes at %{time}.',
      message: 'Choose another car park if you won’t make it.',
    },
    neverUnplugged: {
      title: 'Still plugged in.',
      message: 'Ending now is free. Once you unplug, time counts from the unlock.',
    },
    pluggedIn: {
      title: 'Plugged in.',
      message: 'The meter has stopped.',
    },
  },
  help: {
    title: 'Help',
    accent: 'on the road',
    callEmergency: 'Emergency: call 112',
    callSupport: 'Call Garbí support',
    sendMessage: 'Send us a message',
    aboutTrip: 'About your trip on %{plate}',
    insurance: 'Your insurance',
    accident: {
      title: 'If you have an accident',
      getSafe: 'Get to a safe place. Call 112 if anyone is hurt',
      takePhotos: 'Photograph the scene and the plates',
      exchangeDetails: 'Swap contact and insurance details',
      tellSupport: 'Tell us before you ride on',
    },
  },
  end: {
    title: 'Return',
    accent: 'the motorbike',
    steps: {
      ticketMachine: {
        title: 'Approach the ticket machine',
        hint: 'Stop beside it. You don’t need a ticket.',
      },
      barrier: {
        title: 'Wait for the barrier to open',
        hint: 'It opens by itself.',
      },
      bay: {
        title: 'Park in a Garbí bay',
        hint: 'Put it on its stand and switch it off.',
      },
      plugIn: {
        title: 'Plug into the nearest charger',
        hint: 'The meter stops when you plug in.',
      },
      topCase: {
        title: 'Close the top case, key under the seat',
        hint: 'Show me how',
      },
    },
    finish: {
      idle: 'Finish',
      checking: 'Checking the motorbike…',
      locking: 'Locking…',
    },
    lockingNote: 'Your cost is final. We’re locking the motorbike, which can take up to a minute.',
    notCharging: 'Plug in the motorbike to finish.',
    offline:
      'Plug in to stop the meter. Finish from the street, or we’ll do it for you after %{minutes} minutes.',
    offlinePluggedIn:
      'The meter has stopped. Finish from the street, or we’ll do it for you in about %{minutes} minutes.',
    outsideCarPark: {
      title: 'Finish in a Garbí car park.',
      nearest: 'The nearest is %{carParkName}, %{distance} away.',
      allClosed: 'They’re all closed right now, so please contact support.',
    },
    unreachable: {
      title: 'We can’t reach the motorbike.',
      message: 'Plug it in and try again. You only pay up to the plug-in.',
    },
    moving: {
      title: 'The motorbike is moving.',
      message: 'Leave it still on its stand and try again.',
    },
  },
  cannotFinish: {
    action: 'I can’t finish',
    title: 'What’s stopping you?',
    message:
      'We’ll tell support that you first tried to finish at %{time}, so they can end your trip at that time.',
    problems: {
      charger: 'No charger is free or working',
      access: 'I can’t get into the car park',
      other: 'Something else',
    },
    send: 'Send to support',
    dismiss: 'Not now',
    offline: 'You’re offline. We’ve saved the time, so send this once you have a signal.',
    body: 'I can’t finish my trip on %{plate}. I first tried at %{time} on %{date}. Reason: %{problem}.',
    sentTitle: 'Support has your trip',
    sentMessage:
      'They know you tried to finish at %{time}. Stay with the motorbike if you can, and we’ll reply by email and in Help.',
  },
};
