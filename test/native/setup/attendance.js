jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-location', () => {
  let isTracking = false;
  const permission = async () => ({ status: 'granted' });
  return {
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getCurrentPositionAsync: jest.fn(async () => ({
      coords: { latitude: 0, longitude: 0, accuracy: 10 },
      timestamp: Date.now(),
    })),
    hasStartedLocationUpdatesAsync: async () => isTracking,
    startLocationUpdatesAsync: jest.fn(async () => (isTracking = true)),
    stopLocationUpdatesAsync: async () => (isTracking = false),
  };
});
