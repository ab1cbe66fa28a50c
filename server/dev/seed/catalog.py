"""The sample posts and accounts, as (emoji, title) and (emoji, name) pairs."""

from peglight.posts.models import PostCategory

# The subject of each test login. The ID token is `test-login:<subject>`.
TEST_MEMBERS = {"member-one": ("🐧", "Sample member"), "member-two": ("🐸", "Second sample member")}

ARTISTS = [
    ("🦊", "Sample artist Fox"),
    ("🐼", "Sample artist Panda"),
    ("🦉", "Sample artist Owl"),
    ("🐙", "Sample artist Octopus"),
    ("🐝", "Sample artist Bee"),
]

PATTERNS = {
    PostCategory.PETS: [
        ("🐱", "Ginger cat"),
        ("🐶", "Happy puppy"),
        ("🐠", "Tropical fish"),
        ("🐹", "Hamster"),
        ("🦜", "Parrot"),
        ("🐢", "Little turtle"),
    ],
    PostCategory.FOOD: [
        ("🍔", "Burger"),
        ("🍓", "Strawberry"),
        ("🍉", "Watermelon slice"),
        ("🍩", "Sprinkle donut"),
        ("🍕", "Pepperoni pizza"),
        ("🥑", "Avocado"),
    ],
    PostCategory.SCENERY: [
        ("🌻", "Sunflower"),
        ("🌈", "Rainbow"),
        ("🏝", "Desert island"),
        ("🗻", "Snowy peak"),
        ("🌵", "Cactus"),
        ("🌅", "Sunrise at sea"),
    ],
    PostCategory.GAMES: [
        ("👾", "Arcade alien"),
        ("🍄", "Power mushroom"),
        ("🕹", "Joystick"),
        ("💎", "Rare gem"),
        ("🏆", "High score trophy"),
        ("🎯", "Bullseye"),
    ],
    PostCategory.CHARACTERS: [
        ("🦄", "Unicorn"),
        ("🤖", "Friendly robot"),
        ("🧙", "Wizard"),
        ("🤠", "Cowpoke"),
        ("🎃", "Jack-o'-lantern"),
        ("🧜", "Merfolk"),
    ],
    PostCategory.IP: [
        ("🐲", "Jade, the bead dragon"),
        ("🦸", "Captain Peg"),
        ("🚀", "Captain Peg's rocket"),
        ("🧞", "The pegboard genie"),
        ("🛸", "Visitors from Planet Mini"),
        ("🦖", "Rex, the ironing dinosaur"),
    ],
}

FINISHED_PIECES = [
    ("🦊", "Fox fridge magnet"),
    ("🍒", "Cherry earrings"),
    ("🦋", "Butterfly for the window"),
    ("🐳", "Whale coaster"),
    ("🌷", "Tulip for Mother's Day"),
    ("🍍", "Pineapple keychain"),
    ("🐞", "My first ladybug"),
    ("🍦", "Ice cream bag charm"),
]
