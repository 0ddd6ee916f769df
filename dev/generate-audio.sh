#!/usr/bin/env bash
# Regenerates the sample episode and the test fixture. Requires espeak-ng and ffmpeg.
set -euo pipefail
cd "$(dirname "$0")/.."

espeak-ng -m -v en-us -s 150 --stdout <<'SSML' |
<speak>
Welcome to the Chapterline sample episode. It has four short topics, and the first one is already marked.
Whenever you hear a new topic begin, tap, add chapter here. <break time="1500ms"/>
Topic two. Getting the time right. The mark is taken when your finger touches the button.
If you were a little late, step back by a tenth of a second, and listen to the preview. <break time="1500ms"/>
Topic three. Checking your chapters. The chapter list shows anything that needs a second look,
such as two chapters at the same time, or one that is shorter than ten seconds. <break time="1500ms"/>
Topic four. Exporting. Copy the text into a video description, or save the chapter file for your podcast host.
That is the end of this episode. Thank you for listening.
</speak>
SSML
  ffmpeg -v error -y -i - -b:a 48k -bitexact dev/sample-episode.mp3

# Exactly 180 s of a variable-bit-rate tone.
ffmpeg -v error -y -f lavfi -i 'sine=frequency=220:beep_factor=2:sample_rate=16000:duration=180' \
  -q:a 9 -bitexact e2e/fixtures/three-minutes.mp3
