export const expoAudio = {};
export const expoVideo = {};
export const expoCamera = {};
