const { network } = globalThis.hardware;

export default {
  configure() {},
  addEventListener(onChange) {
    onChange({ isConnected: network.isConnected });
    network.on('change', onChange);
    return () => network.off('change', onChange);
  },
};
