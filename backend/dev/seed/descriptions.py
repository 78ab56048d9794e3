DESCRIPTIONS_BY_LEVEL = {
    "Beginner": [
        "The forearm pass from the ground up: stance, platform and footwork. No experience needed.",
        "Your first overhand serve. We start close to the net and step back as the toss gets steady.",
        "Overhead passing in pairs and threes, then a relaxed game with one bounce allowed.",
        "Where to stand and when to rotate. We walk through the positions and play a first full set.",
        "The three-step approach and arm swing on a lowered net. Bring indoor shoes and water.",
        "Calling the ball and playing three touches, in short games of four against four.",
    ],
    "Intermediate": [
        "Serve receive and side-out patterns, then two sets of play. Bring indoor shoes.",
        "Attacking from zone 4: timing the high ball, hitting line and cross. Ends with a game.",
        "Float serves to target zones, with the passers keeping score against the servers.",
        "Single and double block: footwork along the net, timing, and covering the tip.",
        "Digging hard hits and turning defence into attack. Knee pads recommended.",
        "Game day in a 4–2 system. The coach stops play to fix positions between rallies.",
        "Setting for non-setters: a hittable second ball from anywhere on the court.",
    ],
    "Advanced": [
        "All six rotations of the 5–1 against live serves. Come with a position in mind.",
        "First-tempo attacks with the middles, while the wings work on hitting off the block.",
        "Read blocking and perimeter defence, followed by wash drills to 15.",
        "Out-of-system play: high balls, smart shots and covering your hitter.",
        "Jump float and topspin serves under score pressure, then three full sets.",
    ],
    "Pro": [
        "Match-speed six against six with statistics. For players with league experience.",
        "Fast offence: the pipe, the shoot set and combinations against a committed block.",
        "Twenty minutes of video review, then a game plan for the next opponent on court.",
        "Receiving the jump serve, and sets played from 20–20. Warm up before the start.",
    ],
}
