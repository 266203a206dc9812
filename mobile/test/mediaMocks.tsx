import { Component, useState } from 'react';
import { View } from 'react-native';

const GRANTED = { granted: true };

/** Set `recordedUri` to `services.files.add(bytes)` before a test records audio or video. */
export const mediaDevice = { recordedUri: null, recordedMillis: 3000, isRecording: true };

function createRecorder() {
  return {
    uri: null,
    prepareToRecordAsync: async () => undefined,
    record: () => undefined,
    getStatus: () => ({
      durationMillis: mediaDevice.recordedMillis,
      isRecording: mediaDevice.isRecording,
      metering: -20,
    }),
    async stop() {
      this.uri = mediaDevice.recordedUri;
    },
  };
}

function createPlayer() {
  return {
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    replaceAsync: async () => undefined,
    generateThumbnailsAsync: () => Promise.reject(new Error('The test device decodes no video.')),
    addListener: () => ({ remove: () => undefined }),
  };
}

export const expoAudio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(async () => GRANTED),
  setAudioModeAsync: jest.fn(async () => undefined),
  useAudioRecorder: () => useState(createRecorder)[0],
  useAudioPlayer: () => useState(createPlayer)[0],
  useAudioPlayerStatus: () => ({ playing: true, currentTime: 0, didJustFinish: false, error: null }),
};

export const expoVideo = {
  createVideoPlayer: createPlayer,
  useVideoPlayer: () => useState(createPlayer)[0],
  VideoView: () => <View testID="video" />,
};

class CameraView extends Component {
  stopRecording = () => undefined;

  componentDidMount() {
    this.props.onCameraReady();
  }

  recordAsync() {
    return new Promise((resolve) => {
      this.stopRecording = () => resolve({ uri: mediaDevice.recordedUri });
    });
  }

  render() {
    return <View testID="camera" />;
  }
}

export const expoCamera = {
  CameraView,
  Camera: {
    requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
    requestMicrophonePermissionsAsync: jest.fn(async () => GRANTED),
  },
};
