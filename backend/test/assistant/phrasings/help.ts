export const HELP_PHRASINGS = {
  bennetts: [
    [/I’m Wren/, 'What sorts of things may I ask you?', 'wyd wren what can u do', 'What do you know?'],
    [/welcome/, 'thx wren 🙏'],
  ],
  patels: [
    [/I’m Wren/, 'hey wren what kind of stuff can you help me with'],
    [/welcome/, 'Thanks Wren!'],
  ],
  hartleys: [
    [
      /I’m Wren/,
      'What are you for, Wren?',
      'What can I ask?',
      'Hi Wren, what are you able to do?',
      'how do i use this',
    ],
    [/welcome/, "Cheers Wren, that's brilliant"],
  ],
};
